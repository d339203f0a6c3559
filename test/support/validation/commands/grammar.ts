import { readCreatorToolsResource } from '../vanillaData';

const grammar = readCreatorToolsResource('van/preview/metadata/command_modules/mojang-commands');

/** Mojang's commands, by name and by alias. */
export const COMMANDS = new Map(
    grammar.commands.flatMap((command) => [command, ...command.aliases].map(({ name }) => [name, command])),
);

/** The values of each enum, by the upper-case name that parameter types use. */
export const ENUMS = new Map(
    grammar.command_enums.map(({ name, values }) => [name.toUpperCase(), new Set(values.map(({ value }) => value))]),
);
