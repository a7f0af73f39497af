import type { Profile } from '@/domain/account/profile';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import type { ServerContext } from '@/functions/core/context';
import { insertUser, insertVehicle } from './insert-records';

export interface SampleCustomer {
  customer: Profile;
  vehicle: Vehicle;
}

/** Invented people, with numbers from the range that is reserved for fiction. */
const CUSTOMERS: [
  name: string,
  street: string,
  zip: string,
  year: number,
  make: string,
  model: string,
  tireSize: string,
][] = [
  ['Priya Nair', '1800 Kinney Ave', '78704', 2020, 'Honda', 'CR-V', '235/60R18'],
  ['Marcus Bell', '2600 E 12th St', '78702', 2018, 'Toyota', 'Camry', '215/55R17'],
  ['Elena Petrova', '7100 Brodie Ln', '78745', 2021, 'Subaru', 'Outback', '225/65R17'],
  ['Tomás Herrera', '4300 Avenue G', '78751', 2017, 'Ford', 'F-150', '265/70R17'],
  ['Grace Kim', '5900 Convict Hill Rd', '78749', 2022, 'Mazda', '3', '215/45R17'],
];

export function seedCustomers(context: ServerContext): Promise<SampleCustomer[]> {
  return Promise.all(
    CUSTOMERS.map(async ([name, street, zip, year, make, model, tireSize], index) => {
      const customer = await insertUser(context, {
        name,
        email: `driver${index + 2}@example.com`,
        phone: `+1512555011${index}`,
        addresses: { home: { street, zip }, work: null },
        noticeChannels: { email: false, sms: false },
      });
      const vehicle = await insertVehicle(context, {
        ownerId: customer.id,
        plate: `SMP10${index}4`,
        year,
        make,
        model,
        tireSize,
      });
      return { customer, vehicle };
    }),
  );
}
