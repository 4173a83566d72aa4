// Resizes the picture on standard input to standard output, by the options in its argument.
import { buffer } from "node:stream/consumers";
import { resize } from "./resize.js";

process.stdout.write(await resize(await buffer(process.stdin), JSON.parse(process.argv[2])));
