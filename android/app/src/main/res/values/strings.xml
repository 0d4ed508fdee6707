<resources>
    <string name="app_name">FilmmakerToolkit</string>
</resources>
