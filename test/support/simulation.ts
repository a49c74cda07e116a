import { clamp, range, sum } from "es-toolkit";

/** Seeded draws from the distributions that simulated entries follow. */
export function createRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = seed;

  /** The Park-Miller generator. */
  function drawUniform(): number {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }

  function drawNormal(): number {
    return Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
  }

  return {
    /** The share of ten trials. */
    drawPercent: (mean: number) => sum(range(10).map(() => (100 * drawUniform() < mean ? 10 : 0))),

    drawRating: (mean: number) => clamp(Math.round(mean + 0.5 * drawNormal()), 1, 5),

    /** Poisson. */
    drawCount(mean: number): number {
      let count = 0;
      for (let product = drawUniform(); product > Math.exp(-mean); product *= drawUniform()) count++;
      return count;
    },

    /** Around 50, with a standard deviation of 15 and a lag-1 `correlation`. */
    drawCorrelatedPercents(count: number, correlation: number): number[] {
      let deviation = drawNormal();
      return range(count).map(() => {
        deviation = correlation * deviation + Math.sqrt(1 - correlation ** 2) * drawNormal();
        return clamp(50 + 15 * deviation, 0, 100);
      });
    },
  };
}

/** `count` evenly spaced values from `first` to `last`. */
export function buildRamp(first: number, last: number, count: number): number[] {
  return range(count).map((index) => first + ((last - first) * index) / (count - 1));
}

export function repeatValue(value: number, count: number): number[] {
  return range(count).map(() => value);
}
