import { registerRootComponent } from "expo";
import App from "./App";
import { guardLazyCode, keepCodeForOffline } from "./src/services/app/lazyCode";

guardLazyCode();
keepCodeForOffline();
registerRootComponent(App);
