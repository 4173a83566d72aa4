import { startPage } from "../shared/startPage.js";

startPage(() => ({}));
