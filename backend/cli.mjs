#!/usr/bin/env node
import { existsSync, readFileSync } from "node:fs";

import { Command } from "commander";

import { SETTINGS } from "./config.mjs";
import { UsageError } from "./errors.mjs";
import { loadFolder } from "./loading.mjs";

const { version, description } = JSON.parse(
  readFileSync(new URL("../package.json", import.meta.url), "utf8"),
);

function settingsHelp() {
  const lines = Object.entries(SETTINGS).map(([name, [, meaning]]) => `  ${name.padEnd(25)}${meaning}`);
  return ["", "Settings, from the environment or a .env file in the current folder:", ...lines].join("\n");
}

/** Lists `staff add` rather than `staff`, so that the first page of help shows everything. */
function runnableCommands(command) {
  return command.commands.flatMap((child) => (child.commands.length ? runnableCommands(child) : child));
}

function commandLine(command) {
  const { parent, registeredArguments } = command;
  const operands = registeredArguments.map((operand) =>
    operand.required ? `<${operand.name()}>` : `[${operand.name()}]`,
  );
  return [...(parent.parent ? [parent.name()] : []), command.name(), ...operands].join(" ");
}

const program = new Command("recovery-driver")
  .description(description)
  .version(version)
  .configureHelp({ visibleCommands: runnableCommands, subcommandTerm: commandLine })
  .showHelpAfterError("Run with --help to see the commands and settings.")
  .addHelpText("after", settingsHelp);
for (const [, commands] of await loadFolder(new URL("commands/", import.meta.url))) commands.default(program);

// Whatever a command writes is for its owner alone.
process.umask(0o077);
if (existsSync(".env")) process.loadEnvFile();

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof UsageError ? error.message : error);
  process.exit(1);
}
