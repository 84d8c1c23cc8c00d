import { Colors } from '../../constants/Colors';
import { Markup } from './markup';
import type { Paper } from './paper';

/** Nothing has a page's height, since such a box adds a blank page. Nothing depends on a background being printed. */
export const stylesheet = ({ width, height, margin }: Paper) =>
  new Markup(`
@page { size: ${width}pt ${height}pt; margin: ${margin}pt;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 9px Roboto, sans-serif; color: ${Colors.muted}; } }
* { box-sizing: border-box; }
body { margin: 0 1px; color: ${Colors.text}; font: 12px/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  overflow-wrap: anywhere; font-variant-ligatures: no-common-ligatures; -webkit-text-size-adjust: none; }
h1, h2, h3, p, figure { margin: 0; }
svg { display: block; max-width: 100%; height: auto; }
table { width: 100%; border-collapse: collapse; }
td, th { padding: 0; text-align: left; vertical-align: top; }
.sheet { table-layout: fixed; }
.running { display: flex; justify-content: space-between; gap: 16px; padding-bottom: 8px; font-size: 9px;
  color: ${Colors.muted}; }
.demo { color: ${Colors.caution}; font-weight: 700; white-space: nowrap; }
header { display: flex; align-items: center; gap: 16px; padding-bottom: 10px; border-bottom: 3px solid ${Colors.brand}; }
header div { flex: 1; }
header img { max-width: 170px; max-height: 54px; }
h1 { font-size: 23px; color: ${Colors.brand}; }
.company { font-size: 14px; font-weight: 700; }
section { padding-top: 12px; }
.whole, .grid tr, .facts tr { break-inside: avoid; }
h2 { margin-bottom: 6px; padding-bottom: 2px; border-bottom: 1px solid ${Colors.rule}; font-size: 12px;
  color: ${Colors.brand}; break-after: avoid; }
h3 { font-size: 11px; margin-bottom: 2px; }
.row { display: flex; gap: 20px; align-items: flex-start; }
.row > * { flex: 1; min-width: 0; }
.row > .fixed { flex: none; }
.facts th { width: 92px; padding: 1.5px 8px 1.5px 0; font-weight: 400; color: ${Colors.muted}; }
.facts td { padding: 1.5px 0; font-weight: 500; }
.photo { display: block; max-width: 250px; max-height: 175px; }
.verdict { display: flex; align-items: center; gap: 14px; margin-bottom: 8px; }
.verdict svg { flex: none; }
.caveat { color: ${Colors.caution}; font-weight: 700; }
.plots { padding-top: 12px; }
.figures { display: flex; margin: 7px 0; border: 1px solid ${Colors.rule}; border-radius: 6px; }
.figures div { flex: 1 1 auto; padding: 5px 10px; border-left: 1px solid ${Colors.rule}; white-space: nowrap; }
.figures div:first-child { border-left: 0; }
.figures b { font-size: 17px; }
.caption { display: block; font-size: 10px; color: ${Colors.muted}; }
.grid { margin: 4px 0; font-size: 11px; }
.grid th, .grid td { padding: 3px 6px; border-bottom: 1px solid ${Colors.rule}; text-align: right; white-space: nowrap; }
.grid th { border-bottom-color: ${Colors.text}; }
.grid th:first-child, .grid td:first-child { min-width: 48px; text-align: left; white-space: normal; }
.pass { color: ${Colors.pass}; font-weight: 700; }
.fail { color: ${Colors.fail}; font-weight: 700; }
.unfinished { color: ${Colors.caution}; font-weight: 700; }
.lines { white-space: pre-wrap; min-height: 1.35em; text-align: start; }
.signature { align-items: flex-end; }
.signature img { display: block; max-width: 100%; max-height: 52px; }
.signature .caption { margin-top: 2px; padding-top: 2px; border-top: 1px solid ${Colors.text}; }
`);
