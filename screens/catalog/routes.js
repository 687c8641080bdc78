import CatalogImportScreen from "./CatalogImportScreen";
import CategoriesScreen from "./CategoriesScreen";
import ItemEditorScreen from "./ItemEditorScreen";
import LanguageSettingsScreen from "./LanguageSettingsScreen";
import MissingNamesScreen from "./MissingNamesScreen";

export const catalogScreens = {
  CatalogImport: CatalogImportScreen,
  Categories: CategoriesScreen,
  ItemEditor: ItemEditorScreen,
  LanguageSettings: LanguageSettingsScreen,
  MissingNames: MissingNamesScreen,
};
