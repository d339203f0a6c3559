export function* checkMenuCategories(addon) {
    for (const { path, definition } of [...addon.items.values(), ...addon.blocks.values()]) {
        const { category, group } = definition.description.menu_category ?? {};
        // Mojang's schema and Microsoft's documentation disagree about the default category.
        if (!category) yield `${path}: description needs menu_category.category`;
        if (group && !group.includes(':')) yield `${path}: menu_category.group needs a namespace, got ${group}`;
    }
}
