import { maxIndex } from 'd3-array';
import { fitAt, TERMS_AT_DEG } from './harmonics';
import { solve } from './solve';

const SETTLED_MM = 1e-10;
const MOST_EXCHANGES = 500;

/**
 * The least range of the residuals over every centre. This linear programme is a Chebyshev fit of
 * `c + a cos t + b sin t`, whose optimum touches the zone's two sides in turn at four angles. The exchange method
 * swaps the worst point into those four until none lies outside. Needs four or more distinct, rising angles.
 */
export function minimumZone(points: { deg: number; residual: number }[]): number {
  const contacts = [0, 1, 2, 3].map((quarter) => Math.floor((quarter * points.length) / 4));
  let narrowest = Infinity;
  for (let exchange = 0; exchange < MOST_EXCHANGES; exchange++) {
    const [c, a, b, level] = solve(
      contacts.map((at, turn) => [...TERMS_AT_DEG[points[at].deg].slice(0, 3), (-1) ** turn, points[at].residual]),
    );
    const errors = points.map(({ deg, residual }) => residual - fitAt([c, a, b], deg));
    narrowest = Math.min(narrowest, Math.max(...errors) - Math.min(...errors));
    const worst = maxIndex(errors, Math.abs);
    if (Math.abs(errors[worst]) - Math.abs(level) < SETTLED_MM) break;

    // Of its two neighbours round the circle, the worst point replaces the one on its own side of the zone.
    const following = contacts.filter((at) => at < worst).length % 4;
    const followingIsAbove = level >= 0 === (following % 2 === 0);
    contacts[followingIsAbove === errors[worst] > 0 ? following : (following + 3) % 4] = worst;
    contacts.sort((left, right) => left - right);
  }
  return narrowest;
}
