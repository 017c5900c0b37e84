// The words that tills and owners put in cells to mark a row.
import { wordKey, wordSet } from "../cells/names.ts";

const REFUND = wordSet(`refund, refunds, return, returns, credit note, rückerstattung, erstattung,
  retoure, rückgabe, remboursement, retour, avoir, reembolso, devolución, devolução, rimborso,
  reso, terugbetaling, restitutie, refusion, refundering, refusjon, tilbagebetaling, retur,
  återbetalning, återköp, hyvitys, palautus, zwrot, iade, pengembalian, возврат, คืนเงิน, 払い戻し,
  返品, 返金, 退款, 환불`);

// A row of its own takes a sale back; these words mark the sale itself.
const TAKEN_BACK = wordSet(`refunded, fully refunded, returned, storno, erstattet, rückerstattet,
  remboursé, remboursée, reembolsado, rimborsato, terugbetaald, refunderet`);

const VOID = wordSet(`void, voided, cancelled, canceled, cancel, deleted, failed, declined,
  storniert, abgebrochen, fehlgeschlagen, annulé, annulée, échoué, anulado, anulada, cancelado,
  cancelada, annullato, geannuleerd, annulleret, annullert, makulerad, peruttu, anulowany, iptal,
  dibatalkan, отменен, ยกเลิก, ยกเลิกแล้ว, キャンセル, 取消, 취소`);

const NO = wordSet(`false, no, n, f, 0, 00, none, null, na, nan, nein, falsch, non, faux, falso,
  não, nee, onwaar, nej, nei, falsk, falskt, ei, epätosi, nie, fałsz`).add("");

const TOTALS = wordSet(`total, totals, grand total, subtotal, sum, daily total, day total,
  weekly total, monthly total, all items, average, summe, gesamt, gesamtsumme, zwischensumme,
  gesamtergebnis, total général, sous-total, totaux, totales, total general, totale, totaal,
  eindtotaal, i alt, totalt, summa, yhteensä, razem, suma, celkem, toplam, итого, всего, 合計, 小計,
  总计, 合计, 합계`);

const UNSET = wordSet(
  "none, regular, default, default title, uncategorized, uncategorised, normal, 定価",
);

export type Mark = "sale" | "refund" | "taken-back" | "void";

export function markOf(cell: string): Mark {
  const key = wordKey(cell);
  if (REFUND.has(key)) return "refund";
  if (TAKEN_BACK.has(key)) return "taken-back";
  return VOID.has(key) ? "void" : "sale";
}

export function saysYes(cell: string): boolean {
  return !NO.has(wordKey(cell));
}

export function isTotalsLabel(cell: string): boolean {
  return TOTALS.has(wordKey(cell));
}

/** Also `Total January`, which is safe to assume only of a row that has no date. */
export function startsWithTotalsLabel(cell: string): boolean {
  return isTotalsLabel(cell) || cell.split(/[\s:]+/, 3).some(isTotalsLabel);
}

/** What tills write for an item that has no variant or no category. */
export function isUnset(cell: string): boolean {
  return cell === "" || UNSET.has(wordKey(cell));
}
