/**
 * Creates the dependency container that holds all in-memory state.
 * `resolve(factory)` calls `factory(container)` on first use and returns that instance from then
 * on, so a feature costs nothing until it is opened and replacing the container resets them all.
 */
export function createContainer(services) {
  const instances = new Map();

  function resolve(factory) {
    if (!instances.has(factory)) {
      instances.set(factory, factory({ services, resolve }));
    }
    return instances.get(factory);
  }

  return { services, resolve };
}
