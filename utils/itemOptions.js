export function listSelectedOptions(groups, optionIds) {
  return groups.flatMap(({ options }) => options.filter(({ id }) => optionIds.includes(id)));
}

export function hasRequiredOptions(groups, optionIds) {
  return groups.every((group) => listSelectedOptions([group], optionIds).length >= group.minSelections);
}

/** Returns `optionIds` after a press on `optionId`. In a group that allows one option, it replaces the other. */
export function toggleOption(group, optionIds, optionId) {
  const isSingleChoice = group.maxSelections === 1;
  if (optionIds.includes(optionId)) {
    return isSingleChoice && group.minSelections === 1 ? optionIds : optionIds.filter((id) => id !== optionId);
  }
  const isReplaced = (id) => isSingleChoice && group.options.some((option) => option.id === id);
  return [...optionIds.filter((id) => !isReplaced(id)), optionId];
}
