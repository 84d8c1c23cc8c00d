import { Colors } from '../../constants/Colors';
import { verdictOf, type Outcome, type Verdict } from '../analysis/verdict';
import type { Fact } from '../describe/facts';
import type { Figure } from '../describe/figures';
import { label, path, polyline } from '../plot/shapes';
import type { Session } from '../session';
import { markup, type Content } from './markup';
import { svgOf } from './svg';

const BADGES: Record<Outcome, { colour: string; icon: string }> = {
  pass: { colour: Colors.pass, icon: polyline([15, 18], [20, 23], [29, 12]) },
  fail: { colour: Colors.fail, icon: polyline([17, 12], [27, 22]) + polyline([27, 12], [17, 22]) },
  unfinished: { colour: Colors.caution, icon: polyline([16, 17], [28, 17]) },
};

/** Keeps a user's right-to-left text from reordering what stands beside it. */
export const isolated = (text: string) => markup`<bdi>${text}</bdi>`;

/** A titled part that is never split between pages. */
export const section = (title: Content, body: Content) =>
  markup`<section class="whole"><h2>${title}</h2>${body}</section>`;

export const flowingSection = (title: Content, body: Content) => markup`<section><h2>${title}</h2>${body}</section>`;

export const factTable = (facts: Fact[]) =>
  markup`<table class="facts">${facts.map(([name, text]) => markup`<tr><th>${name}</th><td>${isolated(text)}</td></tr>`)}</table>`;

export function figureRow(figures: Figure[]) {
  const cells = figures.map(
    (figure) => markup`<div><span class="caption">${figure.label}</span><b>${figure.text}</b> ${figure.unit}</div>`,
  );
  return figures.length > 0 && markup`<div class="figures">${cells}</div>`;
}

export const gridTable = (headings: string[], rows: Content[][]) =>
  markup`<table class="grid">
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}</tbody>
  </table>`;

export const judged = (text: string, outcome: Outcome) => markup`<span class="${outcome}">${text}</span>`;

/** Drawn in SVG because a printer may drop backgrounds. */
function badge({ outcome, label: text }: Verdict) {
  const { colour, icon } = BADGES[outcome];
  const shapes = [
    path(polyline([17, 17], [133, 17]), { stroke: colour, strokeWidth: 34 }),
    path(icon, { stroke: Colors.surface, strokeWidth: 3 }),
    label(text, [86, 17], { fill: Colors.surface, fontSize: 16, fontWeight: 'bold' }),
  ];
  return svgOf({ width: 150, height: 34, shapes });
}

/** The caveats stay when the indicator is left out, since they qualify the figures too. */
export function verdictBlock(session: Session, basis: string, showsIndicator: boolean) {
  const verdict = verdictOf(session);
  const caveats = verdict?.caveats.map((caveat) => markup`<p class="caveat">${caveat}</p>`);
  if (!verdict || !showsIndicator) return caveats;
  return markup`<div class="verdict">${badge(verdict)}<div><p class="lines">${basis}</p>${caveats}</div></div>`;
}
