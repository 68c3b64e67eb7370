import { normalizeText } from '../search';
import { type Field, FIELDS } from './fields';
import { type Cell, getCellText, type Row } from './sheet';

/** Each field's headers, best first. Spacing, case and accents are ignored. */
const FIELD_HEADERS: Record<Field, string> = {
  name: `name, title, item, items, product, products, asset, article, piece,
    equipment, rental, decor, inventory, artikel, bezeichnung, nom, designation,
    nombre, articulo, producto, naam, nome, description, desc, omschrijving,
    descripcion, descricao, descrizione`,
  categoryName: `category, categories, category name, categories name, cat,
    type, kind, group, class, collection, department, kategorie, categorie,
    categoria`,
  totalQty: `total quantity, total qty, quantity total, qty total,
    quantity, qty, qnty, quant, quantities,
    owned, we own, on hand, in stock, stock, stock level, count, units,
    number of units, number of items, no of items, no of units, pieces, pcs,
    how many, menge, anzahl, stuckzahl, bestand, quantite, qte, cantidad,
    unidades, aantal, quantidade, qtd, qtde, quantita, antal, amount, available`,
  replacementValue: `replacement value, replacement cost, replacement price,
    replacement fee, replacement, repl value, repl cost, replace cost,
    cost to replace, wiederbeschaffungswert, valeur de remplacement,
    valor de reposicion, valor de reposicao, vervangingswaarde,
    unit value, value, valuation, unit cost, purchase cost,
    purchase price, cost, unit price, price, worth, wert, preis, valeur, prix,
    valor, precio, waarde, prijs, neupreis, einzelpreis, stuckpreis, preco,
    valore, prezzo`,
  tags: 'tags, tag, labels, label, keywords, keyword',
  storageLocation: `storage location, location, location name, storage,
    stored in, stored at, stored, where, kept, loc, shelf, bin, warehouse, rack, room,
    primary folder, folder, lagerort, standort, emplacement, ubicacion, locatie,
    local`,
  notes: `notes, note, comments, comment, remarks, remark, description, desc,
    details, memo, notizen, bemerkung, beschreibung, remarques, notas,
    bemerkungen, observaciones, observacoes, opmerkingen, descripcion, descricao`,
  id: 'bunting id',
};

/** Words that leave the meaning unchanged at the end: `Cost each`, `Value USD`. */
const NEUTRAL_SUFFIX =
  /( (each|ea|per (unit|item|piece)|unitaire|unitario|ht|ttc|(in )?(usd|eur|gbp|cad|aud)|optional|required))+$/;

/** Words that give a known header another meaning: `Min quantity`, `Supplier name`. */
const EXCLUDED_PREFIX = new RegExp(
  `\\b(${`min minimum max maximum reorder order ordered sold out damaged missing
    dirty reserved booked rented supplier vendor manufacturer brand model
    customer client company contact user owner event file image photo color
    colour parent sub consumption warranty shipping delivery`
    .split(/\s+/)
    .join('|')})s?\\b`,
);
/** A row total or a rental rate is not the value of one unit. */
const EXCLUDED_VALUE_WORD =
  /\b(total|extended|ext|line|stock|inventory|rental|rent|hire|day|daily|week|weekly|alquiler|aluguel)\b/;
/** A prefix that costs no rank: `Item name` is as good as `Name`. */
const NEUTRAL_PREFIX = /^(item|product|asset|article|entry)s? /;
/** `Item #` and `Asset tag` hold serial numbers. */
const IDENTIFIER_HEADER = /^(item|product|asset)\s*#$|^assets?[\s_]*tag$/i;
const BRACKETED_TEXT = /[([].*?[)\]]/g;
const PREFIXED_RANK = 100;
const MAX_HEADER_LENGTH = 60;

const RANKS_BY_FIELD = FIELDS.map(field => ({
  field,
  ranksByHeader: new Map(
    FIELD_HEADERS[field]
      .split(',')
      .map((header, rank) => [header.replace(/\s/g, ''), rank]),
  ),
}));

/** A column that could hold `field`. A lower `rank` is a better match. */
export interface HeaderMatch {
  field: Field;
  columnIndex: number;
  rank: number;
}

function normalizeHeader(header: string): string {
  return normalizeText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function matchHeader(cell: Cell, columnIndex: number): HeaderMatch[] {
  const header = getCellText(cell);
  if (header.length > MAX_HEADER_LENGTH || IDENTIFIER_HEADER.test(header)) {
    return [];
  }
  const words = normalizeHeader(header.replace(BRACKETED_TEXT, ''))
    .replace(NEUTRAL_SUFFIX, '')
    .replace(NEUTRAL_PREFIX, '')
    .split(' ');
  const isUnitValue = !EXCLUDED_VALUE_WORD.test(normalizeHeader(header));

  // The longest known ending wins: `Category name` is not a prefixed `Name`.
  for (const startIndex of words.keys()) {
    if (EXCLUDED_PREFIX.test(words.slice(0, startIndex).join(' '))) {
      break;
    }
    const ending = words.slice(startIndex).join('');
    const matches = RANKS_BY_FIELD.flatMap(({ field, ranksByHeader }) => {
      const rank = ranksByHeader.get(ending);
      return rank === undefined
        ? []
        : { field, columnIndex, rank: rank + startIndex * PREFIXED_RANK };
    });
    if (matches.length > 0) {
      return matches.filter(
        ({ field }) => field !== 'replacementValue' || isUnitValue,
      );
    }
  }
  return [];
}

/** Returns every reading of `row` as a header, best first. */
export function matchHeaders(row: Row): HeaderMatch[] {
  return row
    .flatMap(matchHeader)
    .sort((first, second) => first.rank - second.rank);
}

/** Returns 0 unless `row` names an item name column or two other fields. */
function getHeaderScore(row: Row): number {
  const matches = matchHeaders(row);
  const fields = new Set(matches.map(({ field }) => field));
  const columnCount = new Set(matches.map(match => match.columnIndex)).size;
  const fieldCount = Math.min(fields.size, columnCount);
  if (fieldCount < 2 && !fields.has('name')) {
    return 0;
  }
  // An exact header outweighs a title or an item that only ends in a known word.
  const hasExactMatch = matches.some(({ rank }) => rank < PREFIXED_RANK);
  return hasExactMatch || fieldCount >= 2 ? fieldCount : 0;
}

/** Returns the index of the row that names the most fields, if any does. */
export function findHeaderRowIndex(rows: readonly Row[]): number | undefined {
  const scores = rows.map(getHeaderScore);
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : undefined;
}
