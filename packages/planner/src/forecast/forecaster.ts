import { type Demand, NO_DEMAND } from "../demand.ts";
import type { Cause } from "../reasons.ts";
import { missedUnits } from "../sell-outs.ts";
import { isOffered, type Item, openShareOn, type Store } from "../store.ts";
import { AbsenceOdds } from "./absence.ts";
import { stagesOf } from "./causes.ts";
import { type Evidence, evidenceFrom, soldOutAt } from "./evidence.ts";
import { featuresOf } from "./features.ts";
import { Footfall } from "./footfall.ts";
import { ItemModel, type Morning, STORE_SCATTER, WEEKDAY_SCATTER } from "./item-model.ts";
import { ItemRate } from "./item-rate.ts";
import { isTelling } from "./low-days.ts";
import { Scatter } from "./scatter.ts";
import { situationOn } from "./situation.ts";
import { takingsOf } from "./takings.ts";
import { ViewValues } from "./views.ts";

/** How far off, on the log scale, a typed quantity or a likeness may be, and one day's sales. */
const START_SPREAD = 0.3;
const FIRST_SALE_SPREAD = 1;

/** An item that is wanted but has never been made starts here, and finds its level by selling out. */
const BLIND_GUESS = 2;

/** Keeps the log of a typed zero finite. */
const LEAST_START = 0.3;

/** Lives through a store's days in order. Each day can be forecast, and then learned from. */
export class Forecaster {
  readonly #store: Store;
  readonly #footfall = new Footfall();
  readonly #absenceOdds = new AbsenceOdds();
  readonly #storeScatter = new Scatter(STORE_SCATTER);
  /** One for each weekday, and one for special days. */
  readonly #dayScatters = Array.from({ length: 8 }, () => new Scatter(WEEKDAY_SCATTER));
  /** An item has a model from its first sale on. */
  readonly #models: (ItemModel | undefined)[];
  #started = false;
  #day: number;

  /** Learns from every day before `day`, which becomes today. */
  constructor(store: Store, day: number) {
    this.#store = store;
    this.#models = store.items.map(() => undefined);
    this.#day = Math.min(day, 0);
    while (this.#day < day) {
      this.learn();
      this.passDay();
    }
  }

  passDay(): void {
    this.#day++;
    if (this.#started) this.#footfall.passDay();
    for (const model of this.#models) model?.rate.passDay();
  }

  /** Today's demand for each item, or null where it is not offered. */
  forecast(): (Demand | null)[] {
    if (openShareOn(this.#store, this.#day) === 0) return this.#models.map(() => null);
    const morning = this.#morning();
    return this.#store.items.map((item, index) => {
      if (!isOffered(this.#store, item, this.#day)) return null;
      return this.#modelOf(index, morning)?.forecast(morning) ?? NO_DEMAND;
    });
  }

  /** What makes today's demand for each item differ from a usual day's. */
  explain(): Cause[][] {
    if (openShareOn(this.#store, this.#day) === 0) return this.#models.map(() => []);
    const morning = this.#morning();
    const stages = stagesOf(situationOn(this.#store, this.#day)).map(({ situation, ...cause }) => {
      const day = featuresOf(situation);
      return { cause, values: new ViewValues(day), busyness: this.#footfall.expect(day) };
    });
    return this.#store.items.map((item, index) => {
      const model = this.#modelOf(index, morning);
      if (!model) return [{ kind: "no-history", factor: 1 }];
      const rates = stages.map(
        ({ values, busyness }) =>
          values.day.exposure * Math.exp(model.rate.expect(values, busyness)),
      );
      const causes = stages.map(({ cause }, stage) => ({
        ...cause,
        factor: rates[stage]! / (rates[stage - 1] ?? rates[stage]!),
      }));
      return this.#models[index] ? causes : [startingCause(item), ...causes.slice(1)];
    });
  }

  /** Takes in today's sales. Returns each item's estimated demand, or NaN if nothing is known. */
  learn(): Float64Array {
    const { items } = this.#store;
    const day = this.#day;
    const demands = new Float64Array(items.length).fill(NaN);
    const known = [...items.keys()].filter((index) => this.#hasSales(items[index]!));
    if (known.length === 0 || !isTelling(this.#store, day)) return demands;

    const morning = this.#morning();
    const lessons: { index: number; model: ItemModel; evidence: Evidence }[] = [];
    const firstSales: number[] = [];
    for (const index of known) {
      const sold = Math.max(items[index]!.sold[day]!, 0);
      const tradePassed = soldOutAt(items[index]!, day, sold);
      const model = this.#modelOf(index, morning);
      if (sold === 0 && tradePassed !== undefined) {
        // None was made, so nothing was learned.
        if (model) model.absences.recordUntried(morning.values.day.weekday);
        else this.#models[index] = this.#startingAt(BLIND_GUESS, FIRST_SALE_SPREAD, morning);
      } else if (model) {
        const evidence = evidenceFrom(sold, tradePassed, model.forecast(morning));
        lessons.push({ index, model, evidence });
        demands[index] = evidence.units;
      } else {
        demands[index] =
          sold + (tradePassed === undefined ? 0 : missedUnits({ sold, tradePassed }));
        if (sold > 0) firstSales.push(index);
      }
    }

    const { values, busyness } = morning;
    const takings = takingsOf(lessons, values.day.exposure);
    const luck = takings.expected > 0 ? this.#footfall.learn(values.day, busyness, takings) : 0;
    for (const { index, model, evidence } of lessons) {
      model.learn(morning, luck, evidence);
      this.#models[index] = model;
    }
    for (const index of firstSales) {
      this.#models[index] = this.#fromFirstSale(demands[index]!, morning, luck);
    }
    this.#absenceOdds.endDay();
    this.#started = true;
    return demands;
  }

  #hasSales(item: Item): boolean {
    return Number.isFinite(item.sold[this.#day]) && isOffered(this.#store, item, this.#day);
  }

  #morning(): Morning {
    const day = featuresOf(situationOn(this.#store, this.#day));
    return {
      values: new ViewValues(day),
      busyness: this.#footfall.forecast(day),
      absenceOdds: this.#absenceOdds,
      storeScatter: this.#storeScatter,
      dayScatter: this.#dayScatters[day.special ? 7 : day.weekday]!,
    };
  }

  /** The item's model, or one made from what the owner said of a new item, or none. */
  #modelOf(index: number, morning: Morning): ItemModel | undefined {
    const { items } = this.#store;
    const { start } = items[index]!;
    if (this.#models[index] || !start) return this.#models[index];
    if ("quantity" in start) return this.#startingAt(start.quantity, START_SPREAD, morning);

    const likeness = this.#models[items.findIndex(({ id }) => id === start.sellsLike)];
    if (!likeness) return undefined;
    const model = this.#startingAt(1, START_SPREAD, morning);
    model.rate.imitate(likeness.rate);
    return model;
  }

  #startingAt(units: number, spread: number, { busyness }: Morning): ItemModel {
    const usual = Math.max(units, LEAST_START);
    return new ItemModel(new ItemRate(usual, spread, this.#footfall, busyness.trend));
  }

  #fromFirstSale(units: number, morning: Morning, luck: number): ItemModel {
    const { values, busyness } = morning;
    const lift = values.day.exposure * Math.exp(busyness.total + luck - busyness.trend);
    const model = this.#startingAt(units / lift, FIRST_SALE_SPREAD, morning);
    const weight = 1 / model.unitsPerPurchase;
    model.rate.expect(values, busyness);
    model.rate.learn(values, busyness, { units, luck, weight, certainty: 1 });
    return model;
  }
}

function startingCause({ start }: Item): Cause {
  return start && "sellsLike" in start
    ? { kind: "sells-like", name: start.sellsLike, factor: 1 }
    : { kind: "starting-quantity", factor: 1 };
}
