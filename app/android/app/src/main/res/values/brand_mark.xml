<!-- The outlines of src/components/ui/BrandMark.tsx, on its grid of 32. -->
<resources>
    <string name="mark_tile" translatable="false">
        M9,0h14a9,9 0 0 1 9,9v14a9,9 0 0 1 -9,9h-14a9,9 0 0 1 -9,-9v-14a9,9 0 0 1 9,-9z
    </string>
    <string name="mark_towers" translatable="false">
        M9,7h4a2,2 0 0 1 2,2v14a2,2 0 0 1 -2,2h-4a2,2 0 0 1 -2,-2v-14a2,2 0 0 1 2,-2z
        M9.75,10h2.5a0.75,0.75 0 0 1 0,1.5h-2.5a0.75,0.75 0 0 1 0,-1.5z
        M9.75,14h2.5a0.75,0.75 0 0 1 0,1.5h-2.5a0.75,0.75 0 0 1 0,-1.5z
        M9.75,18h2.5a0.75,0.75 0 0 1 0,1.5h-2.5a0.75,0.75 0 0 1 0,-1.5z
        M19,11h4a2,2 0 0 1 2,2v10a2,2 0 0 1 -2,2h-4a2,2 0 0 1 -2,-2v-10a2,2 0 0 1 2,-2z
        M19.75,14h2.5a0.75,0.75 0 0 1 0,1.5h-2.5a0.75,0.75 0 0 1 0,-1.5z
        M19.75,18h2.5a0.75,0.75 0 0 1 0,1.5h-2.5a0.75,0.75 0 0 1 0,-1.5z
    </string>
</resources>
