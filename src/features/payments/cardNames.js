const BRANDS = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  amex: 'American Express',
  diners: 'Diners Club',
  discover: 'Discover',
  unionpay: 'UnionPay',
};

export const brandName = brand => BRANDS[brand] ?? brand.toUpperCase();

export const cardName = ({ brand, last4 }) =>
  `${brandName(brand)} •••• ${last4}`;
