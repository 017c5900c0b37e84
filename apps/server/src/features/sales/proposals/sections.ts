// A first guess at what a till's item is, from the words of its name and category.
import { nameList, wordKey } from "@daybake/tills";

const NOT_MADE = null;

// The first list with a match wins, so a coffee cake is a cake and a drinks voucher is not a drink.
// `*` stands for the start or the end of a longer word.
const GUESSES: [section: string | null, words: string][] = [
  [
    NOT_MADE,
    `custom amount, unnamed item, none, null, unknown, error, misc*, divers*, sonstige*, varios,
    adjustment, test, open item, open food, gift*, voucher, coupon, gutschein*, gavekort,
    presentkort, cadeau, tip, tips, gratuity, trinkgeld, pourboire, fee, surcharge,
    service charge, delivery, shipping, livraison, deposit, pfand, pant, consigne, discount, rabatt,
    remise, coupe, tranchage, slicing, extra, sticker*, merch*, tshirt, shirt, tote, mug, postcard,
    card, candle*, bougie*, carrier bag, paper bag`,
  ],
  [
    "Sandwiches",
    `sandwich*, sand, panini*, toastie*, wrap, wraps, croque*, burger*, belegte*, bocadillo*,
    tartine*, smørrebrød, tramezzin*, blt, jambon beurre`,
  ],
  [
    "Savoury",
    `quiche*, pizza*, soup*, *suppe, salad*, *salat, sausage roll, pasty, pasties, empanada*,
    frittata, stew, traiteur, plat, feuilleté*, brunch, omelet*`,
  ],
  [
    "Viennoiserie",
    `*croissant*, viennoiserie*, pain au chocolat, pain choco*, chocolatine, pain aux raisins,
    pain au raisin, pain suisse, pain au lait, chausson*, brioche*, briochette, danish, pastry,
    pastries, bun, buns, cinnamon, kouign, medialuna*, cruffin*, *schnecke*, *snegl*, *bulle,
    *bullar, plunder*, franzbrötchen, wienerbrød, spandauer, cornetto, napolitana, palmier*`,
  ],
  [
    "Cakes and sweets",
    `*cake*, *kuchen, *torte, *kage, *kaka, gâteau*, pâtisserie*, tart, tarts, tarte*, tarta, torta,
    pie, éclair*, flan, muffin*, brownie*, blondie*, cookie*, biscuit*, scone*, donut*, doughnut*,
    berliner, macaron*, financier*, madeleine*, canelé*, galette*, far, mille*, paris brest,
    fraisier, framboisier, tropézienne, savarin, religieuse, chou, choux, chouquette*, meringue*,
    fondant, bûche, crumble*, sablé*, palet, shortbread, flapjack*, tiffin, fudge, truffle*,
    alfajor*, bakewell, sponge, pudding, tiramisu, strudel, entremet*, pastel, slice`,
  ],
  [
    "Bread",
    `*bread*, *baguette*, loaf, loaves, sourdough, rye, roll, rolls, bagel*, ciabatta*, focaccia*,
    pretzel*, *brezel*, breze, pain, pains, boule, ficelle*, flûte, banette*, campagne, seigle,
    complet, fougasse, tradition, *brot, *brötchen, semmel*, *brød, *bröd, *brood, rundstykke*,
    *bolle, pan, barra, pane, pão, chleb, farm house, bloomer, challah`,
  ],
  [
    NOT_MADE,
    `drink*, beverage*, *getränk*, boisson*, bebida*, bevande, *kaffe*, coffee*, café, caffè, koffie,
    espresso*, americano, *latte, lattes, cappuccino, macchiato, mocha, cortado, flat white, brew,
    matcha, chai, tea, teas, *tee, thé, hot chocolate, chocolat chaud, cocoa, kakao, milk, juice*,
    jus, *saft, zumo, smoothie*, *shake, lemonade, *limonade, soda*, *cola, coke, fanta, sprite,
    water, *wasser, eau, agua, vand, kombucha, beer*, bier, bière, øl, cider, wine*, wein, vin,
    cocktail*, bag, sac, tüte, retail, jam, honey, crisps, sucette*, confiserie`,
  ],
];

function wordsOf(text: string): string {
  return text
    .split(/[^\p{L}\p{M}*]+/u)
    .map((word) => word.split("*").map(wordKey).join("*"))
    .join(" ");
}

const PATTERNS = GUESSES.map(([section, words]) => {
  const choices = nameList(words).map((word) => wordsOf(word).replaceAll("*", "\\S*"));
  return { section, pattern: new RegExp(`(?:^| )(?:${choices.join("|")})(?: |$)`) };
});

function guessFrom(text: string): { section: string | null } | undefined {
  const words = wordsOf(text);
  return PATTERNS.find(({ pattern }) => pattern.test(words));
}

/** The sections in the order in which a new menu has them. */
export const SECTION_ORDER = ["Bread", "Viennoiserie", "Cakes and sweets", "Sandwiches", "Savoury"];

/** Null for what is not made here: drinks, fees, merchandise, and keys such as `.` or `NONE`. */
export function guessSection(name: string, category: string | null): string | null {
  const isNameless = !/\p{L}/u.test(name) || /^(article|item|artikel|plu) ?\d*$/i.test(name);
  const byName = guessFrom(name);
  if (isNameless || byName?.section === NOT_MADE) return NOT_MADE;
  if (!category) return byName?.section ?? "Other";
  // A cake filed under "Coffee and cake" or "Misc" is still a cake.
  return guessFrom(category)?.section === NOT_MADE
    ? (byName?.section ?? NOT_MADE)
    : tidyName(category);
}

/** A till that writes all in capitals, or all without, is given a capital at the start only. */
export function tidyName(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/^\P{L}*?(?<!\d)\p{L}/u, (start) => start.toUpperCase());
}
