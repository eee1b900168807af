<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="match_in_progress">Partido en juego</string>
</resources>
