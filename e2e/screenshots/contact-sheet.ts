import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../screenshots', import.meta.url),
);

/** Writes index.html, with one row per state and one picture per size, language and theme. */
export default function writeContactSheet() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const fileNames = readdirSync(OUTPUT_DIRECTORY).filter((name) =>
    name.endsWith('.png'),
  );
  const stateNames = new Set(fileNames.map((name) => name.split('.')[0]));
  const rows = [...stateNames].map((stateName) => {
    const images = fileNames
      .filter((name) => name.startsWith(`${stateName}.`))
      .map(
        (name) =>
          `<a href="${name}"><img src="${name}" alt="${name}" loading="lazy"></a>`,
      );
    return `<h2>${stateName}</h2><div>${images.join('')}</div>`;
  });
  writeFileSync(
    `${OUTPUT_DIRECTORY}/index.html`,
    `<!doctype html><meta charset="utf-8"><title>Screenshots</title>
<style>body{font-family:sans-serif;background:#e5e7eb}div{display:flex;gap:8px}img{height:420px}</style>
${rows.join('\n')}`,
  );
}
