/**
 * The component that `requireIt` gives, whose module runs when it first renders. It is for dialogs and panels that most
 * visits to a screen never open. Their code stays in the same bundle, so they open at once, and offline.
 */
export const onFirstUse = (requireIt) =>
  function FirstUse(props) {
    const Component = requireIt();
    return <Component {...props} />;
  };
