import type { COLUMN_NAMES } from "./column-names.ts";

export type Role = keyof typeof COLUMN_NAMES | "code" | "orderDiscount" | "orderRefund";

/** How one till's export departs from what the common column names say. */
export interface Till {
  name: string;
  /** The till is known by having every column of any one of these lists. */
  knownBy: string[];
  /** Names to use in place of the common ones. An empty list turns a role off. */
  columns?: Partial<Record<Role, string[]>>;
  /** Its dates have this order wherever the till is used. */
  dateOrder?: "month-first";
  /** Status, location and the order's sums stand only on the first row of each order. */
  hasOrderRows?: true;
  /** An empty quantity is one piece: only goods sold by weight have one. */
  omitsQuantity?: true;
  /** Its net totals leave out even a tax that menu prices include, as they do outside America. */
  takesTaxOut?: true;
}

export const TILLS: Till[] = [
  {
    name: "Square",
    knownBy: [
      "Item, Qty, Price Point Name",
      "Item, Time Zone, Net Sales, Event Type",
      "Article, Fuseau horaire, Ventes nettes",
      "Artículo, Zona horaria, Ventas netas",
      "タイムゾーン, 純売上高, 数量",
    ],
    columns: { code: ["Token"] },
    takesTaxOut: true,
  },
  {
    name: "Toast",
    knownBy: ["Menu Item, Order Date, Net Price", "Sent Date, Void?"],
    columns: {
      item: ["Menu Item"],
      date: ["Order Date", "Sent Date"],
      netTotal: ["Net Price"],
      category: ["Menu Group", "Sales Category"],
      // Its 18-digit ids do not survive a spreadsheet.
      receipt: ["Order #"],
    },
    dateOrder: "month-first",
  },
  {
    name: "Shopify",
    knownBy: ["Lineitem name, Lineitem quantity"],
    columns: {
      date: ["Created at"],
      item: ["Lineitem name"],
      quantity: ["Lineitem quantity"],
      unitPrice: ["Lineitem price"],
      discount: ["Lineitem discount"],
      orderDiscount: ["Discount Amount"],
      orderRefund: ["Refunded Amount"],
      total: [],
      status: ["Financial Status"],
      receipt: ["Name"],
    },
    hasOrderRows: true,
  },
  {
    name: "Zettle",
    knownBy: [
      "Variant, Final price",
      "Variant, Endelig pris",
      "Variant, Slutpris",
      "Variant, Sluttpris",
      "Variant, Eindprijs",
      "Variante, Endpreis",
      "Variante, Prix final",
      "Variantti, Lopullinen hinta",
    ],
  },
  {
    name: "SumUp",
    knownBy: [
      "Description, Price (Gross), Price (Net)",
      "Beschreibung, Preis (brutto), Preis (netto)",
      "Description, Prix (TTC), Prix (HT)",
      "Descripción, Precio (bruto), Precio (neto)",
      "Beschrijving, Prijs (bruto), Prijs (netto)",
      "Descrizione, Prezzo (lordo), Prezzo (netto)",
    ],
  },
  {
    name: "Loyverse",
    knownBy: ["Receipt type, Item, Net sales", "Tipo de recibo, Artículo, Ventas netas"],
  },
  {
    name: "Clover",
    knownBy: ["Line Item Date, Item Name"],
    columns: {
      date: ["Line Item Date"],
      quantity: ["Per Unit Quantity"],
      netTotal: ["Item Total"],
      gross: ["Total Revenue", "Item Revenue"],
      total: [],
      discount: ["Total Discount"],
      undone: ["Refunded", "Exchanged"],
    },
    omitsQuantity: true,
  },
];
