import { FEATURES, type Expert } from './experts';
import type { Grams } from './table';

const ROUNDS = 6;
const BATCH = 256;
const STEP = 0.06;
/** Pulls each weight towards where it began, so that a small source cannot be overfitted. */
const CAUTION = 2e-4;
/** Plain Kneser-Ney, shared among many experts. */
const FIRST_GUESS = [-3, 1, 0, 0];
/** Pruning often leaves a shorter context to stand alone, so it has to predict well by itself too. */
const STANDING_ALONE = 0.3;

/** An expert's weight after a context is the exponential of these times its features. */
export type Gate = Float64Array;

/** A held-out token and its importance. */
export interface Example {
  position: number;
  weight: number;
}

function weightOf(gate: Gate, features: Float64Array, offset = 0): number {
  let sum = 0;
  for (let feature = 0; feature < FEATURES; feature++) sum += gate[feature] * features[offset + feature];
  return Math.exp(sum);
}

const ROW = FEATURES + 1;

/** For each example, an expert's features and then its probability. All 0 where it has no opinion. */
function opinionsOf(expert: Expert, table: Grams[], examples: Example[]): Float64Array {
  const { depth } = expert;
  const rows = new Float64Array(examples.length * ROW);
  const described = new Map<number, { evidence: number; features: Float64Array }>();
  for (const [index, { position }] of examples.entries()) {
    const gram = table[depth].at[position];
    if (gram < 0) continue;
    const context = depth > 0 ? table[depth - 1].at[position - 1] : 0;
    let known = described.get(context);
    if (!known) {
      const features = new Float64Array(FEATURES);
      described.set(context, (known = { evidence: expert.describe(context, features), features }));
    }
    if (known.evidence === 0) continue;
    rows.set(known.features, index * ROW);
    rows[index * ROW + FEATURES] = expert.evidenceFor(gram) / known.evidence;
  }
  return rows;
}

/** Finds, by Adam, the gates under which the examples are likeliest. They should come in a random order. */
export function fitGates(experts: Iterable<Expert>, table: Grams[], examples: Example[]): Gate[] {
  const fitted = Array.from(experts, (expert) => ({
    depth: expert.depth,
    rows: opinionsOf(expert, table, examples),
    gate: Float64Array.from(FIRST_GUESS),
    slope: new Float64Array(FEATURES),
    drift: new Float64Array(FEATURES),
    spread: new Float64Array(FEATURES),
    weight: 0.5,
  }));
  const byDepth = table.map((_, depth) => fitted.filter((expert) => expert.depth === depth));
  const probabilities = new Float64Array(table.length);
  const totals = new Float64Array(table.length);

  function addSlopes(row: number, importance: number) {
    let probability = 1 / table[0].size;
    for (let depth = 0; depth < table.length; depth++) {
      totals[depth] = 1;
      for (const expert of byDepth[depth]) {
        expert.weight = expert.rows[row] && weightOf(expert.gate, expert.rows, row);
        probability += expert.weight * expert.rows[row + FEATURES];
        totals[depth] += expert.weight;
      }
      probabilities[depth] = probability /= totals[depth];
    }
    let pull = importance / probability;
    for (let depth = table.length - 1; depth >= 0; depth--) {
      pull = (pull + (STANDING_ALONE * importance) / probabilities[depth]) / totals[depth];
      for (const { rows, slope, weight } of byDepth[depth]) {
        if (weight === 0) continue;
        const push = pull * weight * (rows[row + FEATURES] - probabilities[depth]);
        for (let feature = 0; feature < FEATURES; feature++) slope[feature] += push * rows[row + feature];
      }
    }
  }

  const steps = Math.ceil((ROUNDS * examples.length) / BATCH);
  for (let step = 0; step < steps; step++) {
    for (let turn = step * BATCH; turn < (step + 1) * BATCH; turn++) {
      const index = turn % examples.length;
      addSlopes(index * ROW, (examples[index].weight * examples.length) / BATCH);
    }
    const size = STEP * (1 - step / steps);
    for (const { gate, slope, drift, spread } of fitted) {
      for (let feature = 0; feature < FEATURES; feature++) {
        const gradient = slope[feature] - CAUTION * (gate[feature] - FIRST_GUESS[feature]);
        drift[feature] = 0.9 * drift[feature] + 0.1 * gradient;
        spread[feature] = 0.99 * spread[feature] + 0.01 * gradient ** 2;
        gate[feature] += (size * drift[feature]) / (Math.sqrt(spread[feature]) + 1e-8);
      }
      slope.fill(0);
    }
  }
  return fitted.map(({ gate }) => gate);
}

/** The probability of each n-gram's last word after its context, with every expert heard. */
export function mix(experts: Iterable<Expert>, table: Grams[], gates: Gate[]): Float32Array[] {
  const sums = table.map(({ size }) => new Float32Array(size));
  const totals = table.map(({ firsts }) => new Float32Array(firsts.length - 1).fill(1));
  const features = new Float64Array(FEATURES);
  let next = 0;
  for (const { depth, describe, evidenceFor } of experts) {
    const [gate, { firsts }, sum, total] = [gates[next++], table[depth], sums[depth], totals[depth]];
    for (let context = 0; context < total.length; context++) {
      const evidence = describe(context, features);
      if (evidence === 0) continue;
      const weight = weightOf(gate, features);
      total[context] += weight;
      for (let gram = firsts[context]; gram < firsts[context + 1]; gram++) {
        sum[gram] += (weight * evidenceFor(gram)) / evidence;
      }
    }
  }
  for (const [depth, { firsts, tails }] of table.entries()) {
    const shorter = sums[depth - 1] ?? Float32Array.of(1 / table[0].size);
    totals[depth].forEach((total, context) => {
      for (let gram = firsts[context]; gram < firsts[context + 1]; gram++) {
        sums[depth][gram] = (sums[depth][gram] + shorter[tails[gram]]) / total;
      }
    });
  }
  return sums;
}
