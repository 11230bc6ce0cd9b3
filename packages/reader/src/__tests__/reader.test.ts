import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { UPLOAD_LIMITS } from '@vena/core/uploads';

import { createReader } from '..';
import { drawReport, makePdf, makeReport, makeScan, photograph, RESULTS, TODAY } from './samples';

vi.setConfig({ testTimeout: 240_000 });

const reader = createReader({ pictureWorkers: 1, timeoutMs: 240_000 });
afterAll(() => reader.close());

const read = (files, options) => reader.read([files].flat(), { today: TODAY, ...options });
const loadFixture = name => readFile(new URL(`fixtures/${name}`, import.meta.url));
const listValues = ({ rows }) => rows.map(row => `${row.comparator ?? ''}${row.value}`).sort();
const listPrinted = rows => rows.map(row => row[1]).sort();
const makePart = rows => makePdf(page => drawReport(page, rows));
const report = await makeReport();
const FEW = RESULTS.slice(0, 3);

describe('pictures', () => {
  it('reads a tilted, shaded photo, and shows each row where its place says', async () => {
    const photo = await photograph(report, { tilt: 215 });
    const reading = await read(photo);
    expect(listValues(reading)).toEqual(listPrinted(RESULTS));
    expect(reading).toMatchObject({ drawnAt: '2026-03-17', pageCount: 1, problem: null });

    const page = sharp(await reader.renderPage([photo], 0));
    const { width, height } = await page.metadata();
    const { left, top, right, bottom } = reading.rows.find(
      row => row.markerCode === 'FERRITIN'
    ).place;
    const line = await page
      .extract({
        left: Math.floor(left * width) - 5,
        top: Math.floor(top * height) - 4,
        width: Math.ceil((right - left) * width) + 10,
        height: Math.ceil((bottom - top) * height) + 8,
      })
      .extend({ top: 40, bottom: 40, background: '#ccc' })
      .png()
      .toBuffer();
    expect((await read(line)).rows).toMatchObject([{ markerCode: 'FERRITIN', value: 100 }]);
  });

  it('reads HEIC, WebP and a scanned PDF as the pages of one report', async () => {
    const [second, third] = [RESULTS.slice(4, 7), RESULTS.slice(9, 12)];
    const webp = await sharp(await photograph(await makePart(second)))
      .webp()
      .toBuffer();
    const scan = await makeScan(await photograph(await makePart(third), { tilt: 0 }));
    const reading = await read([await loadFixture('sideways.heic'), webp, scan]);
    expect(listValues(reading)).toEqual(listPrinted([...FEW, ...second, ...third]));
    expect(reading.rows.find(row => row.value === 1.31).place.page).toBe(2);
  });

  it('joins the typed and the scanned part of one page', async () => {
    const mixed = await makeScan(await photograph(await makePart(FEW), { tilt: 0 }), page =>
      page.drawText('Ferritin 57 ng/mL 30 - 400', { x: 80, y: 300 })
    );
    expect(listValues(await read(mixed))).toEqual([...listPrinted(FEW), '57'].sort());
  });

  it('asks for a blurred photo again and trusts none of its rows', async () => {
    const { problem, rows } = await read(await photograph(report, { blur: 3 }));
    expect(problem.code).toBe('blurred');
    expect(rows.filter(row => !row.needsCheck)).toEqual([]);
  });
});

describe('files that cannot be read', () => {
  it('asks for the password of a locked PDF', async () => {
    const locked = await loadFixture('locked.pdf');
    expect((await read(locked)).problem.code).toBe('password_needed');
    expect((await read(locked, { password: 'sesame' })).problem.code).toBe('password_wrong');
    expect(listValues(await read(locked, { password: 'sésame' }))).toEqual(listPrinted(RESULTS));
    expect(await reader.renderPage([locked], 0)).toBeNull();
  });

  it.each([
    ['an empty file', 'broken_file', () => Buffer.alloc(0)],
    ['half a PDF', 'broken_file', () => report.subarray(0, 300)],
    [
      'half a photo',
      'broken_file',
      async () => (await photograph(report, { longSide: 400 })).subarray(0, 1500),
    ],
    ['a workbook', 'unsupported_file', () => Buffer.from('PK\x03\x04 and so on')],
    ['a web page', 'unsupported_file', () => Buffer.from('<!doctype html><p>Please sign in')],
    ['too many bytes', 'too_large', () => Buffer.alloc(UPLOAD_LIMITS.bytes + 1)],
    [
      'too many pages in all',
      'too_large',
      async () => [report, await makePdf(() => undefined, UPLOAD_LIMITS.pages)],
    ],
    [
      'too many pixels',
      'too_large',
      async () => {
        const jpeg = await sharp({
          create: { width: 8, height: 8, channels: 3, background: '#fff' },
        })
          .jpeg()
          .toBuffer();
        const sizeAt = jpeg.indexOf('ffc0', 'hex') + 5;
        jpeg.writeUInt16BE(8000, sizeAt);
        jpeg.writeUInt16BE(8000, sizeAt + 2);
        return jpeg;
      },
    ],
  ])('answers %s with %s', async (_name, code, make) => {
    expect(await read(await make())).toMatchObject({ rows: [], problem: { code } });
  });
});

describe('workers', () => {
  it('reads text while photos wait, and drops the photos when cancelled', async () => {
    const photos = Array(UPLOAD_LIMITS.pages).fill(await photograph(report));
    const cancel = new AbortController();
    const waiting = Promise.allSettled(
      [1, 2, 3].map(() => read(photos, { signal: cancel.signal }))
    );
    expect(listValues(await read(report))).toEqual(listPrinted(RESULTS));
    cancel.abort();
    expect((await waiting).map(outcome => outcome.reason?.name)).toEqual(
      Array(3).fill('AbortError')
    );
    expect((await read(report)).problem).toBeNull();
  });

  it.each([
    [{ timeoutMs: 1 }, 'timed_out'],
    [{ maxMemoryBytes: 1 }, 'too_large'],
  ])('stops a job past %o', async (limits, code) => {
    const strict = createReader(limits);
    onTestFinished(() => strict.close());
    const photo = await photograph(report);
    expect((await strict.read([photo], { today: TODAY })).problem.code).toBe(code);
  });

  it("draws a text PDF's pages and no others", async () => {
    expect(await sharp(await reader.renderPage([report], 0)).metadata()).toMatchObject({
      format: 'jpeg',
      height: 1800,
    });
    expect(await reader.renderPage([report], 1)).toBeNull();
  });
});
