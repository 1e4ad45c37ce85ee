/** ISO 4217 codes that the designer offers, the most used first. Hermes has no Intl.supportedValuesOf. */
// prettier-ignore
export const CURRENCY_CODES = [
  'EUR', 'USD', 'GBP', 'CHF', 'AED', 'ARS', 'AUD', 'BRL', 'CAD', 'CLP', 'CNY', 'COP', 'CZK', 'DKK', 'HKD', 'HUF', 'IDR',
  'ILS', 'INR', 'JPY', 'KRW', 'MXN', 'NOK', 'NZD', 'PEN', 'PLN', 'RON', 'SAR', 'SEK', 'SGD', 'THB', 'TRY', 'UAH', 'ZAR',
];
