import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev', 'test'];

/**
 * Throws if a bundle contains a module from dev/ or test/. Each of
 * `modulePaths` is absolute or relative to `projectRoot`. Requiring
 * `entryFile` among them stops the check from passing on unrecognized paths.
 */
export function assertReleaseModules({
  projectRoot,
  entryFile,
  modulePaths,
}: {
  projectRoot: string;
  entryFile: string;
  modulePaths: string[];
}): void {
  const relativePaths = modulePaths.map(modulePath =>
    path.relative(projectRoot, path.resolve(projectRoot, modulePath)),
  );
  if (!relativePaths.includes(path.normalize(entryFile))) {
    throw new Error(`modulePaths does not include entryFile ${entryFile}`);
  }
  const forbiddenPaths = relativePaths.filter(relativePath =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      relativePath.startsWith(directory + path.sep),
    ),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The release bundle of ${entryFile} contains development modules: ${forbiddenPaths.join(', ')}`,
    );
  }
}
