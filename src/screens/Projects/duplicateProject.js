import { createProjectIdentity } from '../../project/createProject';
import { MAX_TITLE_LENGTH } from '../../project/projectLimits';

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

function formatCopyTitle(title, copyNumber) {
  const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
  const prefix = Array.from(title.replace(COPY_SUFFIX_PATTERN, ''))
    .slice(0, MAX_TITLE_LENGTH - suffix.length)
    .join('');
  return prefix.trimEnd() + suffix;
}

/** A copy of `project` with a new identity, and a title that none of `existingProjects` has. */
export function duplicateProject(project, existingProjects) {
  const existingTitles = new Set(existingProjects.map(({ title }) => title));
  let copyNumber = 1;
  while (existingTitles.has(formatCopyTitle(project.title, copyNumber))) {
    copyNumber++;
  }
  return {
    ...project,
    ...createProjectIdentity(),
    title: formatCopyTitle(project.title, copyNumber),
  };
}
