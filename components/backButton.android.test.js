import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { DeviceEventEmitter } from "react-native";

import Button from "./Button";
import Screen from "./Screen";
import { showAlertSheet } from "../state/alertSheet";
import { renderScreen } from "../test/renderScreen";

const pressBackButton = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

it("leaves an ordinary screen", async () => {
  renderScreen(() => <Screen title="Editor" />);

  await pressBackButton();

  expect(screen.getByText("Route: Previous")).toBeOnTheScreen();
});

it("closes an open sheet and stays on the screen", async () => {
  renderScreen(() => <Screen title="Editor" />);
  await act(async () => void showAlertSheet({ title: "Delete this item?", confirmLabel: "Delete" }));

  await pressBackButton();

  expect(screen.queryByText("Delete this item?")).toBeNull();
  expect(screen.getByText("Editor")).toBeOnTheScreen();
});

it("calls a screen's own onBack", async () => {
  const onBack = jest.fn();
  const Wizard = () => {
    const [isSecondStep, setIsSecondStep] = useState(false);
    const footer = <Button label="Next" onPress={() => setIsSecondStep(true)} />;
    return <Screen onBack={isSecondStep ? onBack : undefined} footer={footer} />;
  };
  renderScreen(Wizard);
  fireEvent.press(screen.getByRole("button", { name: "Next" }));

  await pressBackButton();

  expect(onBack).toHaveBeenCalledTimes(1);
});
