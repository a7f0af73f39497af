import type { PlateTable } from '@/functions/vehicles/look-up-plate';

export const SAMPLE_PLATES: PlateTable = {
  'TX:LUG2254': {
    make: 'Volkswagen',
    model: 'Golf',
    year: 2019,
    tireSize: '225/45R17',
    rearTireSize: null,
  },
  'TX:RAV4417': {
    make: 'Toyota',
    model: 'RAV4',
    year: 2021,
    tireSize: '225/65R17',
    rearTireSize: null,
  },
  'TX:HAUL150': {
    make: 'Ford',
    model: 'F-150',
    year: 2020,
    tireSize: '265/70R17',
    rearTireSize: null,
  },
  'TX:SPORT34': {
    make: 'BMW',
    model: 'M340i',
    year: 2022,
    tireSize: '225/40R19',
    rearTireSize: '255/35R19',
  },
  'CA:8CVC216': {
    make: 'Honda',
    model: 'Civic',
    year: 2018,
    tireSize: '215/55R16',
    rearTireSize: null,
  },
};
