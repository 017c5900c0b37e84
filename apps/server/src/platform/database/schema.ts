import type { CalendarTables } from "./tables/calendar.ts";
import type { FigureTables } from "./tables/figures.ts";
import type { KitchenTables } from "./tables/kitchen.ts";
import type { MailTables } from "./tables/mail.ts";
import type { MenuTables } from "./tables/menu.ts";
import type { PeopleTables } from "./tables/people.ts";
import type { PhotoTables } from "./tables/photos.ts";
import type { SalesTables } from "./tables/sales.ts";
import type { SheetTables } from "./tables/sheets.ts";
import type { StoreTables } from "./tables/stores.ts";
import type { TillLinkTables } from "./tables/till-links.ts";
import type { WeatherTables } from "./tables/weather.ts";

export interface Schema
  extends
    StoreTables,
    PeopleTables,
    MailTables,
    MenuTables,
    SalesTables,
    TillLinkTables,
    WeatherTables,
    CalendarTables,
    SheetTables,
    KitchenTables,
    FigureTables,
    PhotoTables {}
