/** A Vite plugin that serves `generate()` as the module `name`. */
export function virtualModule(name, generate) {
  const id = `\0${name}`;
  return {
    name,
    resolveId: (source) => (source === name ? id : null),
    load: (loaded) => (loaded === id ? generate() : null),
  };
}
