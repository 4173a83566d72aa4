import TextField from "./TextField";

const LONGEST_SEARCH = 100;

/** A search bar, whose `label` is for screen readers only. */
export default function SearchField(props) {
  return (
    <TextField
      showLabel={false}
      icon="search"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_SEARCH}
      {...props}
    />
  );
}
