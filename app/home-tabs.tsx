import type { ReactElement } from 'react';

import { Tabs } from '@/app/tabs';
import { GalleryScreen } from '@/components/gallery/gallery-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { TabBar } from '@/components/home/tab-bar';
import { LevelUpOverlay } from '@/components/levels/level-up-overlay';
import { LevelsScreen } from '@/components/levels/levels-screen';
import { MySentencesScreen } from '@/components/sentences/my-sentences-screen';

export function HomeTabs(): ReactElement {
  return (
    <>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
        <Tabs.Screen name="Levels" getComponent={() => LevelsScreen} />
        <Tabs.Screen name="My Sentences" getComponent={() => MySentencesScreen} />
        <Tabs.Screen name="Gallery" getComponent={() => GalleryScreen} />
      </Tabs.Navigator>
      <LevelUpOverlay />
    </>
  );
}
