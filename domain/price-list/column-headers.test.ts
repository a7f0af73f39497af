import { describe, expect, it } from 'vitest';

import { classifyHeader } from './column-headers';

describe('classifyHeader', () => {
  describe.each([
    ['size', ['Size', 'TIRE_SIZE', 'tyreSize', 'Medida', 'Size (width/aspect/rim)']],
    ['rim', ['Rim Size', 'Wheel Diameter']],
    ['brand', ['Brand Name', 'Report[Manufacturer]', 'Tire Make']],
    ['description', ['Product Name', 'Descripción', 'Наименование']],
    ['price', ['Price ($)', 'UNITPRICE', 'Retail', 'Discount Price', 'Precio de venta']],
    [
      'cost',
      [
        'Cost Price',
        'UNITCOST',
        'DEALERPRICE',
        'Net',
        'Your Price',
        'Wholesale',
        'Precio de compra',
        'Оптовая цена',
      ],
    ],
    [
      'otherPrice',
      [
        'Installed Price',
        'Price incl. mounting',
        'Set of 4',
        'priceCents',
        'Price (€)',
        'Цена за комплект',
      ],
    ],
    ['fittingFee', ['Install Price', 'Mount & Balance', 'Fitting Cost', 'FITTINGFEE']],
    ['stock', ['Qty On Hand', 'In Stock', 'Count', 'Остаток']],
    ['loadIndex', ['Load Index', 'Load/Speed', 'loadindex']],
    [
      null,
      [
        'Stock #',
        'Stock No.',
        'Min Qty',
        'Brand Logo',
        'Load Range',
        'Price Date',
        'Rating',
        'manage_stock',
        'Vendor Name',
        'Vehicle Make',
        '',
      ],
    ],
  ])('%s', (expected, headers) => {
    it.each(headers)('is the kind of "%s"', (header) => {
      expect(classifyHeader(header)).toBe(expected);
    });
  });
});
