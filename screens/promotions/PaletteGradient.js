import BrandGradient from "../../components/BrandGradient";
import { PaletteContext } from "../../state/store";
import { palettes } from "../../theme";

/** Fills its parent with the gradient of the palette `name`, or a grey one when `muted`. */
export default function PaletteGradient({ name, muted }) {
  return (
    <PaletteContext value={palettes[muted ? "charcoal" : name]}>
      <BrandGradient />
    </PaletteContext>
  );
}
