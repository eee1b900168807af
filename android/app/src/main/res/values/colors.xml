<?xml version="1.0" encoding="utf-8"?>
<!-- The values of src/theme/tokens.ts. -->
<resources>
    <color name="background">#050505</color>
    <color name="text">#FFFFFF</color>
    <color name="text_secondary">#A8A8A8</color>
    <color name="accent">#C91D24</color>
    <color name="team_a">#C0E048</color>
</resources>
