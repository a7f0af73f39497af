import { expect, test } from 'vitest';
import { getVehicleFormValues, vehicleFormSchema } from './vehicle-form';

const details = {
  plate: 'SPORT34',
  plateRegion: 'TX',
  make: 'BMW',
  model: 'M340i',
  year: 2022,
  tireSize: '225/40R19',
  rearTireSize: '255/35R19',
};

test('a car survives a round trip through the form', () => {
  expect(vehicleFormSchema.parse(getVehicleFormValues(details))).toEqual(details);
});

test('a size alone is enough', () => {
  expect(vehicleFormSchema.parse(getVehicleFormValues({ tireSize: '2254517' }))).toMatchObject({
    plate: '',
    year: null,
    tireSize: '225/45R17',
  });
});

test('a rear size equal to the front size is dropped', () => {
  expect(
    vehicleFormSchema.parse(getVehicleFormValues({ ...details, rearTireSize: '225/40/19' }))
      .rearTireSize,
  ).toBeNull();
});

test('a plate needs a state', () => {
  const { error } = vehicleFormSchema.safeParse(
    getVehicleFormValues({ ...details, plateRegion: '' }),
  );
  expect(error.issues).toMatchObject([
    { path: ['plateRegion'], message: 'validation.regionInvalid' },
  ]);
});

test('a two-digit year is rejected, not guessed', () => {
  const { error } = vehicleFormSchema.safeParse({ ...getVehicleFormValues(details), year: '19' });
  expect(error.issues).toMatchObject([{ path: ['year'], message: 'validation.yearInvalid' }]);
});
