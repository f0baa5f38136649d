import fc from 'fast-check';

// One seed, so that a property test that fails in CI fails the same way anywhere.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });
