import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import HorizontalScroller from "../../../components/HorizontalScroller";
import ImageTile from "../../../components/ImageTile";

const MAX_PHOTO_COUNT = 8;

export default function PhotoField({ control }) {
  const { t } = useTranslation("staff");
  const { value: urls, onChange } = useController({ control, name: "photos" }).field;

  return (
    <HorizontalScroller>
      {urls.map((url) => (
        <ImageTile key={url} url={url} onChange={() => onChange(urls.filter((otherUrl) => otherUrl !== url))} />
      ))}
      {urls.length < MAX_PHOTO_COUNT && (
        <ImageTile addLabel={t("itemEditor.addPhoto")} onChange={(url) => onChange([...urls, url])} />
      )}
    </HorizontalScroller>
  );
}
