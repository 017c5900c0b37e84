import { configureGlobal } from "fast-check";

// A fixed seed keeps CI repeatable; `SEED=123 npm run test:unit` explores other cases.
configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });
