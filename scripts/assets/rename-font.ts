/** Rewrites a TrueType font's `name` table. The layout is at learn.microsoft.com/typography/opentype/spec/name. */

type Table = { tag: string; data: Buffer };

const fontHeaderSize = 12;
const tableRecordSize = 16;
const nameHeaderSize = 6;
const nameRecordSize = 12;
const checksumAdjustmentOffset = 8;
const wholeFontChecksum = 0xb1b0afba;

function readTables(font: Buffer): Table[] {
  return Array.from({ length: font.readUInt16BE(4) }, (_, index) => {
    const record = fontHeaderSize + index * tableRecordSize;
    const start = font.readUInt32BE(record + 8);
    const data = Buffer.from(font.subarray(start, start + font.readUInt32BE(record + 12)));
    return { tag: font.toString('latin1', record, record + 4), data };
  });
}

/** A subset keeps only Unicode names, so every string is UTF-16. */
function replaceNames(table: Buffer, names: Partial<Record<number, string>>): Buffer {
  const storage = table.readUInt16BE(4);
  const header = Buffer.from(table.subarray(0, storage));
  let strings = Buffer.alloc(0);
  for (let index = 0; index < table.readUInt16BE(2); index++) {
    const record = nameHeaderSize + index * nameRecordSize;
    const name = names[table.readUInt16BE(record + 6)];
    const start = storage + table.readUInt16BE(record + 10);
    const text = name
      ? Buffer.from(name, 'utf16le').swap16()
      : table.subarray(start, start + table.readUInt16BE(record + 8));
    header.writeUInt16BE(text.length, record + 8);
    header.writeUInt16BE(strings.length, record + 10);
    strings = Buffer.concat([strings, text]);
  }
  return Buffer.concat([header, strings]);
}

function checksum(data: Buffer): number {
  let sum = 0;
  for (let at = 0; at < data.length; at += 4) sum = (sum + data.readUInt32BE(at)) >>> 0;
  return sum;
}

function writeFont(original: Buffer, tables: Table[]): Buffer {
  let font = Buffer.from(original.subarray(0, fontHeaderSize + tables.length * tableRecordSize));
  let adjustmentAt = 0;
  tables.forEach(({ tag, data }, index) => {
    const padded = Buffer.concat([data], Math.ceil(data.length / 4) * 4);
    if (tag === 'head') {
      padded.writeUInt32BE(0, checksumAdjustmentOffset);
      adjustmentAt = font.length + checksumAdjustmentOffset;
    }
    const record = fontHeaderSize + index * tableRecordSize;
    font.writeUInt32BE(checksum(padded), record + 4);
    font.writeUInt32BE(font.length, record + 8);
    font.writeUInt32BE(data.length, record + 12);
    font = Buffer.concat([font, padded]);
  });
  font.writeUInt32BE((wholeFontChecksum - checksum(font)) >>> 0, adjustmentAt);
  return font;
}

/** Gives the font a new family, unique, full and PostScript name, and keeps its copyright and license. */
export function renameFont(font: Buffer, family: string, style: string): Buffer {
  const postScriptName = `${family.replaceAll(' ', '')}-${style}`;
  const names = { 1: family, 3: postScriptName, 4: `${family} ${style}`, 6: postScriptName };
  const tables = readTables(font).map(({ tag, data }) => ({
    tag,
    data: tag === 'name' ? replaceNames(data, names) : data,
  }));
  return writeFont(font, tables);
}
