import { createKey, formatKeyName } from '../../music/key';

const searchTextCache = new WeakMap();

/** Drops case and accents, and replaces signs that a keyboard lacks or substitutes. */
function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function getSearchText(project) {
  if (!searchTextCache.has(project)) {
    searchTextCache.set(project, {
      title: normalizeText(project.title),
      keyName: normalizeText(formatKeyName(createKey(project))),
    });
  }
  return searchTextCache.get(project);
}

/** The projects whose title has every word of `query`, or whose key or mode starts with it. */
export function searchProjects(projects, query) {
  const text = normalizeText(query);
  if (text === '') {
    return projects;
  }
  const words = text.split(' ');
  return projects.filter(project => {
    const { title, keyName } = getSearchText(project);
    return (
      words.every(word => title.includes(word)) ||
      ` ${keyName}`.includes(` ${text}`)
    );
  });
}
