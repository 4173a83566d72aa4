import { registerRootComponent } from "expo";
import App from "./App";
import { guardLazyCode } from "./src/services/app/lazyCode";

guardLazyCode();
registerRootComponent(App);
