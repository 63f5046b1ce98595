import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

async function startOsmium(osmiumArguments) {
  const child = spawn('osmium', osmiumArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
  try {
    await once(child, 'spawn');
  } catch (error) {
    throw new Error(`cannot run osmium (${error.code}); install osmium-tool`, { cause: error });
  }
  return child;
}

async function* readOsmiumLines(osmiumArguments) {
  const child = await startOsmium(osmiumArguments);
  const completion = Promise.all([once(child, 'close'), text(child.stderr)]);
  try {
    // node:readline would also split at U+2028 in a tag, and yield the partial line of a failed run.
    let partialLine = '';
    for await (const chunk of child.stdout.setEncoding('utf8')) {
      const lines = (partialLine + chunk).split('\n');
      partialLine = lines.pop();
      yield* lines.filter(Boolean);
    }
    const [[exitCode], errorOutput] = await completion;
    if (exitCode !== 0)
      throw new Error(`osmium exited with code ${exitCode}: ${errorOutput.trim()}`);
  } finally {
    child.kill();
  }
}

/**
 * Streams, as GeoJSON points and polygons, the OpenStreetMap objects that have any of the tags.
 * @param {string} filePath
 * @param {string[]} tagPatterns
 * @returns {AsyncGenerator<import('geojson').Feature>}
 */
export async function* exportOsmFeatures(filePath, tagPatterns) {
  const directory = await mkdtempDisposable(path.join(tmpdir(), 'kuzovok-osmium-'));
  try {
    const configPath = path.join(directory.path, 'export.json');
    const config = { attributes: { type: true, id: true }, include_tags: tagPatterns };
    await writeFile(configPath, JSON.stringify(config));
    const lines = readOsmiumLines([
      'export',
      `--config=${configPath}`,
      '--geometry-types=point,polygon',
      '--output-format=geojsonseq',
      '--format-option=print_record_separator=false',
      // Node locations go to a temporary file: those of a country do not fit in memory.
      '--index-type=sparse_file_array',
      path.resolve(filePath),
    ]);
    for await (const line of lines) yield JSON.parse(line);
  } finally {
    await directory.remove();
  }
}
