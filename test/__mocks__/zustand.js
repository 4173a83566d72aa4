// The real zustand, with a way to put every store back to how a new process finds it.
const zustand = jest.requireActual("zustand");
const stores = [];

function create(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

const resetStores = () => stores.forEach((store) => store.setState(store.getInitialState(), true));

module.exports = { ...zustand, create, resetStores };
