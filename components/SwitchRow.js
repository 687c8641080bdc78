import ListRow from "./ListRow";
import SwitchTrack from "./SwitchTrack";

/** A `ListRow` that toggles `value` when pressed anywhere. */
export default function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
      {...props}
    />
  );
}
