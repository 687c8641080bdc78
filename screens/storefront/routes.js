import AddressEditorScreen from "./AddressEditorScreen";
import CategoryScreen from "./CategoryScreen";
import ItemScreen from "./ItemScreen";
import VendorScreen from "./VendorScreen";

export const shopScreens = { Category: CategoryScreen, Item: ItemScreen, Vendor: VendorScreen };

export const addressScreens = { AddressEditor: AddressEditorScreen };
