import { buildSync } from 'esbuild';
import { compileFunction } from 'node:vm';

/**
 * Bundles a module and runs it in Node, with `fakes` in place of the packages that it names.
 * Playwright's loader can neither replace a package nor follow an `import()` of a TypeScript file.
 */
export function requireBundled<Exports>(entryPoint: string, fakes: Record<string, unknown> = {}): Exports {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    external: Object.keys(fakes),
    bundle: true,
    write: false,
    format: 'cjs',
  });
  const bundledModule = { exports: {} as Exports };
  compileFunction(outputFiles[0]!.text, ['module', 'require'])(bundledModule, (name: string) => fakes[name]);
  return bundledModule.exports;
}
