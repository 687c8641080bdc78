import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { FieldMessage } from "../../components/form/FieldFrame";
import SplitRow from "../../components/SplitRow";
import Stepper from "../../components/Stepper";
import SwitchRow from "../../components/SwitchRow";
import Text from "../../components/Text";
import TextInput from "../../components/TextInput";
import { colors, fonts, sizes, spacing } from "../../theme";
import { normalizeDigits } from "../../utils/numbers";

const MAX_STOCK_QTY = 9_999_999;
const DIGIT_WIDTH = 11;
const MIN_DIGIT_COUNT = 3;

function QuantityRow({ outlet, stock, onChange }) {
  const { t } = useTranslation("staff");
  const { fontScale } = useWindowDimensions();
  const label = t("stock.atOutlet", { outletName: outlet.name });
  const text = String(stock.qty ?? "");
  const reservedHint = stock.reservedQty > 0 && t("stock.reserved", { qty: stock.reservedQty });

  function changeText(typedText) {
    const digits = normalizeDigits(typedText).trim();
    if (/^\d*$/.test(digits)) onChange(digits ? Number(digits) : null);
  }

  const stepper = (
    <Stepper label={label} value={stock.qty ?? 0} max={MAX_STOCK_QTY} onChange={onChange}>
      <View style={[styles.quantity, { width: Math.max(text.length, MIN_DIGIT_COUNT) * DIGIT_WIDTH * fontScale }]}>
        <TextInput
          aria-label={label}
          value={text}
          placeholder="0"
          onChangeText={changeText}
          inputMode="numeric"
          maxLength={String(MAX_STOCK_QTY).length}
          selectTextOnFocus
          style={styles.input}
        />
      </View>
    </Stepper>
  );

  return (
    <View>
      <SplitRow trailing={stepper} style={styles.row}>
        <Text numberOfLines={3}>{outlet.name}</Text>
        <FieldMessage hint={stock.qty ? reservedHint : t("stock.soldOutHint")} />
      </SplitRow>
      <FieldMessage error={stock.hasConflict && t("stock.conflict", { qty: stock.expectedQty })} />
    </View>
  );
}

/** A quantity for each of `outlets`, or an availability switch unless `trackStock`. `edits` is from `useStockEdits`. */
export default function StockRows({ outlets, trackStock, edits }) {
  const { t } = useTranslation("staff");

  return (
    <View>
      {outlets.map((outlet) => {
        const stock = edits.getStock(outlet.id);
        return trackStock ? (
          <QuantityRow
            key={outlet.id}
            outlet={outlet}
            stock={stock}
            onChange={(qty) => edits.editStock(outlet.id, { qty })}
          />
        ) : (
          <SwitchRow
            key={outlet.id}
            title={outlet.name}
            subtitle={t(stock.markedSoldOut ? "stock.soldOut" : "stock.available")}
            value={!stock.markedSoldOut}
            onChange={(isAvailable) => edits.editStock(outlet.id, { markedSoldOut: !isAvailable })}
            style={styles.row}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  quantity: { flexDirection: "row", alignSelf: "stretch" },
  input: { fontFamily: fonts.semiBold, color: colors.primaryDark, textAlign: "center" },
});
