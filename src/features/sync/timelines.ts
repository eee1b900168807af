import {z} from 'zod';

type Timed = {timestampMs: number};
type Row = [deltaMs: number, ...fields: unknown[]];

const rowsSchema = z.array(z.tuple([z.int()], z.unknown()));

/**
 * Stores timed items as rows of `[deltaMs, ...fields]`, where `deltaMs` counts
 * from the previous item. As objects, they would be most of a file's size.
 */
export function createTimelineCodec<Item extends Timed>(
  itemsSchema: z.ZodType<Item[], Item[]>,
  packFields: (item: Item) => unknown[],
  unpackFields: (fields: unknown[]) => object,
): z.ZodType<Item[], Row[]> {
  return z.codec(rowsSchema, itemsSchema, {
    encode: items =>
      items.map(
        (item, index): Row => [
          item.timestampMs - (items[index - 1]?.timestampMs ?? 0),
          ...packFields(item),
        ],
      ),
    decode(rows) {
      let timestampMs = 0;
      return rows.map(([deltaMs, ...fields]) => {
        timestampMs += deltaMs;
        // The codec validates the result with `itemsSchema`.
        return {...unpackFields(fields), timestampMs} as Item;
      });
    },
  });
}
