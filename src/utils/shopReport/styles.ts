import { html } from '../html';

export const PAGE_MARGIN_PT = 40;

/** A light palette of its own, because the report is printed. */
export const REPORT_STYLES = html`<style>
  @page {
    margin: ${PAGE_MARGIN_PT}pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: #1c1d2b;
    font:
      12.5px/1.45 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  header {
    padding-bottom: 14px;
    border-bottom: 2px solid #5b4db0;
  }
  h1 {
    margin-top: 10px;
    font-size: 28px;
    line-height: 1.2;
  }
  h2 {
    margin: 24px 0 8px;
    color: #5b4db0;
    font-size: 11.5px;
    letter-spacing: 1px;
    text-transform: uppercase;
    page-break-after: avoid;
  }
  h3 {
    font-size: 15px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  article,
  footer {
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 6px 8px;
    border-bottom: 1px solid #dedfe8;
    text-align: left;
    vertical-align: baseline;
  }
  th {
    background: #f3f2f9;
    color: #55586b;
    font-size: 11px;
  }
  article {
    display: flex;
    gap: 16px;
    margin-bottom: 10px;
    padding: 14px;
    border: 1px solid #cfd0dc;
    border-radius: 8px;
  }
  ul {
    padding-left: 16px;
  }
  footer {
    margin-top: 24px;
    padding-top: 10px;
    border-top: 1px solid #cfd0dc;
    color: #55586b;
    font-size: 11px;
  }
  .masthead {
    display: flex;
    justify-content: space-between;
  }
  .brand {
    color: #5b4db0;
  }
  .muted {
    color: #55586b;
  }
  .note {
    white-space: pre-line;
  }
  .banner {
    margin-top: 14px;
    padding: 10px 14px;
    border: 2px solid #b3261e;
    border-radius: 8px;
    background: #fdf0ee;
    color: #8f1d17;
  }
  .finding {
    flex: 1;
    min-width: 0;
  }
  .finding > * + * {
    margin-top: 6px;
  }
  .photo {
    flex: none;
    align-self: flex-start;
    width: 180px;
    border-radius: 6px;
  }
  .photo.missing {
    padding: 48px 12px;
    border: 1px dashed #9a9cb0;
    text-align: center;
  }
  .badge {
    padding: 2px 7px;
    border-radius: 4px;
    font-size: 11px;
    font-weight: 600;
    white-space: nowrap;
    vertical-align: 1px;
  }
  .good,
  .new,
  .safe {
    background: #e2f3e7;
    color: #1d6335;
  }
  .watch,
  .caution {
    background: #fbefd6;
    color: #754d05;
  }
  .danger {
    background: #fbe3e0;
    color: #9c2119;
  }
  .unsafe {
    background: #b3261e;
    color: #fff;
  }
  .unchecked {
    background: #eeeef3;
    color: #55586b;
  }
</style>`;
