// The tabs have no header or transition and bring their own bar, so on the web the router is all that they need.
import { createNavigatorFactory, TabRouter, useNavigationBuilder } from "@react-navigation/native";
import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS } from "../theme/tokens";

const COLUMN = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0, position: "relative" };
const SHOWN = { ...COLUMN, position: "absolute", inset: 0, contain: "strict", background: COLORS.page, zIndex: 1 };
// A covered tab keeps its layout, but is not painted, and the keyboard does not reach it.
const COVERED = { ...SHOWN, contentVisibility: "hidden", zIndex: 0 };

function Tabs({ tabBar, ...options }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index].key;
  const [opened, setOpened] = useState([current]);
  if (!opened.includes(current)) setOpened([...opened, current]);

  return render(
    <>
      <div style={{ ...COLUMN, isolation: "isolate" }}>
        {opened.map((key) => (
          <div key={key} aria-hidden={key !== current} style={key === current ? SHOWN : COVERED}>
            {descriptors[key].render()}
          </div>
        ))}
      </div>
      {tabBar({ state, navigation, insets })}
    </>,
  );
}

export const createTabs = createNavigatorFactory(Tabs);
