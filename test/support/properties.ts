import * as fc from 'fast-check';

const PROPERTY_SEED = 20270109;

/** Runs a fast-check property with a fixed seed. */
export function assertProperty(property, numRuns = 300) {
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns });
}

export function createDateArbitrary(
  minDate = '1990-01-01',
  maxDate = '2060-12-31',
) {
  return fc
    .noBias(
      fc.date({
        min: new Date(minDate),
        max: new Date(maxDate),
        noInvalidDate: true,
      }),
    )
    .map((date) => date.toISOString().slice(0, 10));
}

export const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
