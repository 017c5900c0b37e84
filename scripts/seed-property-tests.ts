import fc from "fast-check";

// A fixed seed keeps CI repeatable; `SEED=123 npm run test:unit` explores other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });
