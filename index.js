import { registerRootComponent } from "expo";
import App from "./App";
import { guardLazyCode } from "./src/services/lazyCode";

guardLazyCode();
registerRootComponent(App);
