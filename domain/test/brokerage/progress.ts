export const SALE = { method: 'sale', priceKrw: 1_185_000_000 };
export const JEONSE = { method: 'jeonse', priceKrw: 950_000_000 };

/** A sale handed over on 2 January 2027. */
export const atVisit = (rest = {}) => ({
  stage: 'visit',
  transaction: SALE,
  stageDates: { visit: '2027-01-02' },
  plannedDates: {},
  visits: [],
  ticked: [],
  ...rest,
});

/** The same, signed on 7 January. */
export const atContract = (rest = {}) =>
  atVisit({
    stage: 'contract',
    stageDates: { visit: '2027-01-02', contract: '2027-01-07' },
    ...rest,
  });

/** The same, registered from 15 March. */
export const atRegistration = (rest = {}) =>
  atVisit({
    stage: 'registration',
    stageDates: { ...atContract().stageDates, registration: '2027-03-15' },
    ...rest,
  });
