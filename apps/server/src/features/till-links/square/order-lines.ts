// Turns Square's orders into sale lines, named and priced as in its own export.
import { toMajorUnits } from "@daybake/core/money";
import { isoMomentReader, nameWithVariant, type SaleLine, tidyText } from "@daybake/tills";
import type { Square } from "square";
import type { Store } from "../../../platform/database/tables/stores.ts";

const UNNAMED = "Custom Amount";

type Line = Square.OrderLineItem | Square.OrderReturnLineItem;
type Tax = Square.OrderLineItemTax | Square.OrderReturnTax;

function amountOf(money: Square.Money | undefined): number {
  return Number(money?.amount ?? 0);
}

/** A line's total has every tax and its share of service charges. A menu has included tax alone. */
function atMenuPrices(line: Line, taxes: Tax[]): number {
  const included = new Set(taxes.flatMap(({ type, uid }) => (type === "INCLUSIVE" ? uid : [])));
  const includedTax = (line.appliedTaxes ?? [])
    .filter(({ taxUid }) => included.has(taxUid))
    .reduce((sum, { appliedMoney }) => sum + amountOf(appliedMoney), 0);
  const extras = amountOf(line.totalTaxMoney) + amountOf(line.totalServiceChargeMoney);
  return amountOf(line.totalMoney) - extras + includedTax;
}

/** A paid order may stay open. If it is cancelled, its refund is another order, which takes it off. */
function wasSold({ state, tenders = [], netAmountDueMoney }: Square.Order): boolean {
  const tookMoney = tenders.some(({ cardDetails }) => {
    return cardDetails?.status !== "VOIDED" && cardDetails?.status !== "FAILED";
  });
  return state === "COMPLETED" || (tookMoney && amountOf(netAmountDueMoney) <= 0);
}

export function orderReader({ timezone, currency }: Store): (order: Square.Order) => SaleLine[] {
  const readMoment = isoMomentReader(timezone);
  return (order) => {
    const moment = readMoment(order.createdAt ?? "");
    if (!moment) throw new Error(`Square's order ${order.id} has no time.`);

    const saleOf = (line: Line, taxes: Tax[] | null | undefined, sign: number): SaleLine => {
      const quantity = sign * Number(line.quantity);
      if (!Number.isFinite(quantity)) throw new Error(`Square's order ${order.id} is unreadable.`);
      const name = tidyText(line.name ?? "") || UNNAMED;
      return {
        ...moment,
        item: nameWithVariant(name, tidyText(line.variationName ?? "")),
        itemCode: line.catalogObjectId ?? undefined,
        quantity,
        revenue: sign * toMajorUnits(atMenuPrices(line, taxes ?? []), currency),
        receipt: order.id,
      };
    };
    const sold = wasSold(order) ? (order.lineItems ?? []) : [];
    const returns = order.state === "COMPLETED" ? (order.returns ?? []) : [];
    return [
      ...sold.map((line) => saleOf(line, order.taxes, 1)),
      ...returns.flatMap(({ returnLineItems, returnTaxes }) => {
        return (returnLineItems ?? []).map((line) => saleOf(line, returnTaxes, -1));
      }),
    ];
  };
}
