// Jest does not compile CSS, so class names have no effect in tests.
export {};
